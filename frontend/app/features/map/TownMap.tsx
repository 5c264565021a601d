import { lazy, Suspense } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radius } from '../../../constants/theme';
import { CrashGuard } from '../../components/CrashGuard';
import type { LiveMapProps } from './LiveMap';
import { MapSpinner } from './MapSpinner';

// Its own import, or the web export would put Leaflet in the chunk that every start-up loads.
const LiveMap = lazy(() => import('./LiveMap'));

export interface TownMapProps extends LiveMapProps {
  style?: StyleProp<ViewStyle>;
}

/** The town's streets with some pins. It fits its pins, or shows `centre`, or else the town. */
export const TownMap = ({ style, ...props }: TownMapProps) => (
  <View style={[styles.frame, style]}>
    <CrashGuard frame={(content) => content}>
      <Suspense fallback={<MapSpinner />}>
        <LiveMap {...props} />
      </Suspense>
    </CrashGuard>
  </View>
);

const styles = StyleSheet.create({
  frame: {
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
});
