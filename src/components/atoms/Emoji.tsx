import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** The default export of a module of `@iconify-icons/fluent-emoji-flat`. */
export interface EmojiData {
  body: string;
}

interface EmojiProps {
  emoji: EmojiData;
  size: number;
}

export function Emoji({ emoji, size }: EmojiProps) {
  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="0 0 32 32">${emoji.body}</svg>`}
        width={size}
        height={size}
      />
    </View>
  );
}
