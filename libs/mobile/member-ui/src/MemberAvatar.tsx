import { getMemberInitial, type MemberSummary } from '@covey/domain';
import { useAttachmentUri } from '@covey/mobile/core';
import { font, Icon, Image, radius, Text, useColorTones } from '@covey/mobile/ui';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

const RING_WIDTH = 2;
const RING_GAP = 2;

interface MemberAvatarProps {
  member: Pick<MemberSummary, 'name' | 'color' | 'emoji' | 'avatarPath'> & Partial<MemberSummary>;
  size?: number;
  /** The ring is drawn outside `size`, so it does not move the content beside the avatar. */
  hasRing?: boolean;
}

function AvatarSymbol({
  member,
  size,
}: Required<Omit<MemberAvatarProps, 'hasRing'>>): React.JSX.Element {
  const { text: color } = useColorTones(member.color);
  const symbol = member.deleted ? null : (member.emoji ?? getMemberInitial(member));
  if (symbol === null) return <Icon icon={UserRound} size={size / 2} color={color} />;

  const fontSize = Math.round(size * (member.emoji === null ? 0.44 : 0.48));
  return (
    <Text
      allowFontScaling={false}
      color={color}
      style={{ fontFamily: font.heading, fontSize, lineHeight: Math.round(fontSize * 1.3) }}
    >
      {symbol}
    </Text>
  );
}

/** The photo, or else the emoji or the initial. It is decorative: show or announce the name too. */
export function MemberAvatar({
  member,
  size = 40,
  hasRing = false,
}: MemberAvatarProps): React.JSX.Element {
  const tones = useColorTones(member.color);
  const photoUri = useAttachmentUri(member.avatarPath);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {hasRing && <View style={[styles.ring, { borderColor: tones.solid }]} />}
      <View style={[styles.circle, { backgroundColor: tones.strongTint }]}>
        {photoUri === null ? (
          <AvatarSymbol member={member} size={size} />
        ) : (
          <Image uri={photoUri} description="" contentFit="cover" style={StyleSheet.absoluteFill} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
  },
  ring: {
    position: 'absolute',
    inset: -(RING_WIDTH + RING_GAP),
    borderWidth: RING_WIDTH,
    borderRadius: radius.full,
  },
});
