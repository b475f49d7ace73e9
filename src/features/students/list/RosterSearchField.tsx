import { startTransition, useState } from 'react';
import type { ReactElement } from 'react';
import { SearchField } from '../../../components/ui';

/** A keystroke renders only this field. `onSearch` runs in a transition, which typing interrupts. */
export function RosterSearchField({ onSearch }: { onSearch(query: string): void }): ReactElement {
  const [text, setText] = useState('');

  function changeText(nextText: string): void {
    setText(nextText);
    startTransition(() => onSearch(nextText));
  }

  return (
    <SearchField
      accessibilityLabel="Search students"
      placeholder="Name, parent or instrument"
      value={text}
      onChangeText={changeText}
    />
  );
}
