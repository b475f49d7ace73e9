import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Button } from './Button';
import { HeaderBar } from './HeaderBar';
import { Screen } from './Screen';
import type { ScreenProps } from './Screen';
import { useGoBack } from './useGoBack';

interface FormScreenProps extends ScreenProps {
  title: string;
  onSave(): void;
  cancelLabel?: string;
  isSaving?: boolean;
  isSaveDisabled?: boolean;
}

/** Pair it with `useDiscardGuard`, which intercepts Cancel and every other way of leaving. */
export function FormScreen({
  title,
  onSave,
  cancelLabel = 'Cancel',
  isSaving,
  isSaveDisabled,
  ...screenProps
}: FormScreenProps): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen
      {...screenProps}
      header={
        <HeaderBar
          title={title}
          left={<Button label={cancelLabel} variant="plain" onPress={goBack} />}
          right={
            <Button
              label="Save"
              isLoading={isSaving}
              isDisabled={isSaveDisabled}
              onPress={onSave}
              style={styles.saveButton}
            />
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  saveButton: { minHeight: sizes.touchTarget },
});
