import type {ReactElement} from 'react';
import {Image} from 'react-native';
import {detectTextDirection} from '../lib/textDirection';
import {TONE_COLORS, type Tone} from '../theme/colors';
import {useColors} from '../theme/useColors';
import {Column} from './Layout';
import {Text} from './Text';

const AVATAR_TONES: Tone[] = ['info', 'caution', 'positive', 'accent'];

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** Two Arabic initials would join into a word, so an Arabic name has one. */
function getInitials(name: string): string {
  const initialCount = detectTextDirection(name) === 'rtl' ? 1 : 2;
  return name
    .split(/\s+/)
    .slice(0, initialCount)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

function selectTone(name: string): Tone {
  const checksum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'info';
}

export function Avatar({name, photoUrl, size = 48}: AvatarProps): ReactElement {
  const colors = useColors();
  const {text, tint} = TONE_COLORS[selectTone(name)];
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[tint],
  };

  if (photoUrl) {
    return (
      <Image aria-label={name} source={{uri: photoUrl}} style={circleStyle} />
    );
  }
  return (
    <Column aria-hidden align="center" justify="center" style={circleStyle}>
      <Text
        weight="bold"
        color={text}
        allowFontScaling={false}
        style={{fontSize: size * 0.35, lineHeight: size * 0.6}}>
        {getInitials(name)}
      </Text>
    </Column>
  );
}
