import { createContext, Fragment, useContext, useId, useLayoutEffect, useState } from 'react';
import type { Dispatch, ReactElement, ReactNode, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

type NodesById = Readonly<Record<string, ReactNode>>;

const SetNodesContext = createContext<Dispatch<SetStateAction<NodesById>> | null>(null);

/**
 * Renders each `Portal` above `children`, in the same native window. Unlike native modals on iOS,
 * one can open while another closes, and toasts and system dialogs can appear above it.
 */
export function PortalProvider({ children }: { children: ReactNode }): ReactElement {
  const [nodesById, setNodesById] = useState<NodesById>({});
  const entries = Object.entries(nodesById);
  return (
    <SetNodesContext value={setNodesById}>
      <View collapsable={false} style={styles.content}>
        <View aria-hidden={entries.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
        {entries.map(([id, node]) => (
          <Fragment key={id}>{node}</Fragment>
        ))}
      </View>
    </SetNodesContext>
  );
}

/** `children` receive the contexts above `PortalProvider`, not those around this component. */
export function Portal({ children }: { children: ReactNode }): null {
  const id = useId();
  const setNodesById = useContext(SetNodesContext);
  if (!setNodesById) throw new Error('Portal requires a PortalProvider ancestor.');

  useLayoutEffect(() => {
    setNodesById((nodes) => ({ ...nodes, [id]: children }));
  }, [id, children, setNodesById]);

  useLayoutEffect(
    () => () => setNodesById(({ [id]: _removedNode, ...otherNodes }) => otherNodes),
    [id, setNodesById],
  );

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
