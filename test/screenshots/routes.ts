import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { ROOT_DIRECTORY } from '../../scripts/lib/paths';

const ROUTE_TYPE_NAMES = ['RootStackParams', 'TeacherTabParams', 'ParentTabParams'];

/** Lists the routes declared in src/navigation/types.ts, without those that only nest a navigator. */
export function listRouteNames(): string[] {
  const filePath = path.join(ROOT_DIRECTORY, 'src/navigation/types.ts');
  const source = ts.createSourceFile(
    filePath,
    readFileSync(filePath, 'utf8'),
    ts.ScriptTarget.Latest,
  );
  const aliases = source.statements.filter(ts.isTypeAliasDeclaration);
  return ROUTE_TYPE_NAMES.flatMap((typeName) => {
    const type = aliases.find(({ name }) => name.text === typeName)?.type;
    if (!type || !ts.isTypeLiteralNode(type)) {
      throw new Error(`${filePath} declares no object type ${typeName}.`);
    }
    return type.members
      .filter(ts.isPropertySignature)
      .filter((member) => !member.type?.getText(source).includes('NavigatorScreenParams'))
      .map((member) => member.name.getText(source));
  });
}
