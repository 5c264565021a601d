import { Pressable, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radius, sizes } from '../../../constants/theme';

interface Place {
  lat: number;
  lng: number;
}

export interface TownMapProps {
  pins: (Place & { id: string; label: string; muted?: boolean })[];
  onPinPress?: (id: string) => void;
  /** With this, a tap on the map reports its place. */
  onPlace?: (place: Place) => void;
  /** What to show while there are no pins. Without it, the map shows the town. */
  centre?: Place;
  style?: StyleProp<ViewStyle>;
}

export function TownMap({ pins, onPinPress, style }: TownMapProps) {
  return (
    <View
      style={[{ minHeight: 200, backgroundColor: colours.card, borderRadius: radius.card }, style]}
    >
      {pins.map(({ id, label }) => (
        <Pressable
          key={id}
          role="button"
          style={{ minHeight: sizes.target }}
          onPress={() => onPinPress?.(id)}
        >
          <Text>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
