import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui';
import { spacing } from '../../theme';

/** Sits below a password field and opens the reset form with the email that `getEmail` returns. */
export function ForgotPasswordButton({ getEmail }: { getEmail(): string }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Button
      label="Forgot password?"
      variant="plain"
      size="small"
      onPress={() => navigate('ResetPassword', { email: getEmail() })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
