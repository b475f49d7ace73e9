import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Student } from '../../../../domain/records/student';
import { createEmailUrl, createPhoneUrl } from '../../../../domain/students/contactUrls';
import { IconBadge, IconButton, ListRow, useToast } from '../../../components/ui';
import { useServices } from '../../../store/StoresProvider';

export function ParentRow({ student }: { student: Student }): ReactElement {
  const { navigate } = useNavigation();
  const { sharing } = useServices();
  const showToast = useToast();
  const { parentName, parentEmail, parentPhone } = student;
  const leading = <IconBadge icon="person" tone="neutral" />;

  if (!parentEmail && !parentPhone) {
    return (
      <ListRow
        title={parentName || 'No contact yet'}
        subtitle="Add an email or a phone number"
        leading={leading}
        onPress={() => navigate('StudentForm', { studentId: student.id })}
      />
    );
  }

  function openContact(url: string, address: string): void {
    sharing.openUrl(url).catch(() =>
      showToast({
        message: `No app on this phone opens ${address}.`,
        action: { label: 'Copy', onPress: () => sharing.copyText(address) },
      }),
    );
  }

  const name = parentName || student.firstName;
  return (
    <ListRow
      title={parentName || 'Contact'}
      subtitle={parentName ? 'Parent' : (parentPhone ?? parentEmail ?? undefined)}
      leading={leading}
      controls={
        <>
          {!!parentPhone && (
            <IconButton
              icon="call"
              variant="tonal"
              accessibilityLabel={`Call ${name}`}
              onPress={() => openContact(createPhoneUrl(parentPhone), parentPhone)}
            />
          )}
          {!!parentEmail && (
            <IconButton
              icon="mail"
              variant="tonal"
              accessibilityLabel={`Email ${name}`}
              onPress={() => openContact(createEmailUrl(parentEmail), parentEmail)}
            />
          )}
        </>
      }
    />
  );
}
