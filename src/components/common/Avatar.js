import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, TONE_TOKENS } from '../../theme';
import Text from './Text';

const NAME_TONES = ['accent', 'info', 'success', 'warning'];
const HERO_TOKENS = { color: 'onLight', tint: 'heroLabel' };

function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

function getNameTone(name) {
  return NAME_TONES[sumBy([...name], (character) => character.codePointAt(0)) % NAME_TONES.length];
}

/** The initials of `name`. It is decorative, so the name must also appear as text or a label. */
export default function Avatar({ name, size = sizes.smallTileSize, tone = getNameTone(name) }) {
  const { colors } = useTheme();
  const { color, tint } = tone === 'hero' ? HERO_TOKENS : TONE_TOKENS[tone];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[tint] }]}
    >
      <Text
        variant={size > sizes.iconButtonSize ? 'heading' : 'label'}
        color={color}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
