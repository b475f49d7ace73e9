import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { removeFamilyAccessCallable } from '../../../../domain/api/families';
import type { ApprovedFamily } from '../../../../domain/families/familyList';
import { getFullName } from '../../../../domain/students/names';
import {
  Avatar,
  Chip,
  IconButton,
  ListRow,
  useActionMenu,
  useConfirm,
  useToast,
} from '../../../components/ui';
import type { MenuItem } from '../../../components/ui';
import { useServerAction } from '../../../components/useServerAction';
import { useServices } from '../../../store/StoresProvider';
import { spacing, useIsLargeText } from '../../../theme';

export function FamilyRow({ family, students, unreadMessages }: ApprovedFamily): ReactElement {
  const { navigate } = useNavigation();
  const { functions } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const showMenu = useActionMenu();
  const { runAction } = useServerAction({ showsErrorToast: true });
  const { id: familyId, displayName, parentEmail } = family;
  const studentNames = students.map(({ firstName }) => firstName).join(', ');
  const unreadCount = unreadMessages.length;
  const unreadText = `${unreadCount} new`;
  // Large text puts the chip below the name, where a bare count is ambiguous.
  const chipLabel = useIsLargeText() ? unreadText : String(unreadCount);

  async function removeAccess(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove access for ${displayName}?`,
      message:
        'They’ll stop seeing lessons, homework and invoices, and your chat will close. Your students and records stay as they are.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await runAction(() => functions.callFunction(removeFamilyAccessCallable, { familyId }))) {
      showToast({ message: `${displayName} no longer has access.` });
    }
  }

  function openMenu(): void {
    const studentItems = students.map((student): MenuItem => ({
      label: getFullName(student),
      icon: 'person',
      onPress: () => navigate('StudentCard', { studentId: student.id }),
    }));
    showMenu({
      title: parentEmail ?? displayName,
      items: [
        ...studentItems,
        {
          label: 'Remove access',
          icon: 'person-remove',
          isDestructive: true,
          onPress: removeAccess,
        },
      ],
    });
  }

  return (
    <ListRow
      title={displayName}
      subtitle={studentNames}
      leading={<Avatar name={displayName.replace(/ family$/, '')} />}
      trailing={unreadCount > 0 && <Chip label={chipLabel} isSelected />}
      accessibilityLabel={[`Chat with ${displayName}`, studentNames, unreadCount > 0 && unreadText]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigate('Chat', { familyId })}
      controls={
        <IconButton
          icon="more-vert"
          tone="secondary"
          accessibilityLabel={`Options for ${displayName}`}
          onPress={openMenu}
          style={styles.menuButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the glyph, not its touch target, with the card's padding.
  menuButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
