import type { ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { MAX_LENGTH } from '../../../domain/records/fields';
import type { Role } from '../../../domain/records/user';
import { IconButton, Text, TextInput } from '../../components/ui';
import type { ThreadAddress } from '../../services/backend';
import { useIsOnline } from '../../store/environmentHooks';
import { createStyles, radii, sizes, spacing, typography, useTheme } from '../../theme';
import { ComposerNote } from './ComposerNote';
import { useMessageDraft } from './useMessageDraft';

const COUNTER_THRESHOLD = MAX_LENGTH.message - 200;
const INPUT_PADDING = 10;

interface ComposerProps {
  thread: ThreadAddress;
  role: Role;
  onSent(): void;
  onSendFailed?(): void;
}

export function Composer({ thread, role, onSent, onSendFailed }: ComposerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  const { text, setText, sendDraft, isSending, errorMessage } = useMessageDraft(thread, role);
  const length = text.trim().length;
  const isTooLong = length > MAX_LENGTH.message;
  const canSend = isOnline && length > 0 && !isTooLong;
  const singleLineHeight = typography.body.lineHeight * fontScale + 2 * INPUT_PADDING;

  async function sendMessage(): Promise<void> {
    if (await sendDraft()) onSent();
    else onSendFailed?.();
  }

  return (
    <>
      {!isOnline && <ComposerNote icon="cloud-off" message="You’re offline" />}
      {isOnline && !!errorMessage && (
        <ComposerNote icon="error" tone="red" message={`Not sent. ${errorMessage}`} />
      )}
      {/* A `maxLength` would cut pasted text without notice. */}
      {length >= COUNTER_THRESHOLD && (
        <Text variant="caption" tone={isTooLong ? 'red' : 'secondary'} align="right" isTabular>
          {isTooLong && 'Too long to send · '}
          {length} / {MAX_LENGTH.message}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextInput
            accessibilityLabel="Message"
            placeholder="Message"
            multiline
            value={text}
            onChangeText={setText}
            style={[styles.input, text === '' && { height: singleLineHeight }]}
          />
        </View>
        {isSending ? (
          <ActivityIndicator
            accessibilityLabel="Sending"
            color={colors.primary}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon="send"
            variant="primary"
            accessibilityLabel="Send"
            isDisabled={!canSend}
            onPress={sendMessage}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  input: { maxHeight: 132, paddingTop: INPUT_PADDING, paddingBottom: INPUT_PADDING },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
}));
