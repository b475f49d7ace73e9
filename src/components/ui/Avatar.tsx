import { memo } from 'react';
import type { ReactElement } from 'react';
import { useIsLargeText } from '../../theme';
import type { Tone } from '../../theme';
import { ToneCircle } from './IconBadge';
import { Text } from './Text';

const AVATAR_TONES: readonly Tone[] = ['blue', 'green', 'amber', 'violet', 'red'];

/** Returns the first character of the first and last words of `name`. */
function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

/** Derives the tone from `name`, so that a person has the same one on every screen. */
function getAvatarTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'blue';
}

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

/** Renders nothing with large text, to leave the name beside it the full width. */
export const Avatar = memo(function Avatar({
  name,
  size = 40,
  tone = getAvatarTone(name),
}: AvatarProps): ReactElement | null {
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;
  return (
    <ToneCircle tone={tone} size={size}>
      <Text
        variant="smallStrong"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </ToneCircle>
  );
});
