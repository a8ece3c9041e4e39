import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme';

import { artworkColors, sceneColors } from './artwork';
import { Mascot, type MascotMood } from './Mascot';

const DESK_HEIGHT = 14;
const MIN_TOP_MARGIN = 8;
const MAX_MASCOT_WINDOW_FRACTION = 0.7;
const ARCH_WIDTH_RATIO = 1.08;
const COLUMN_HEIGHT_RATIO = 0.66;

interface MascotSceneProps {
  mood: MascotMood;
  /** Height in points, including the desk. The scene fills its parent's width. */
  height: number;
  isAnimated?: boolean;
}

function Pillar({ height }: { height: number }) {
  const { isDark } = useTheme();
  const { column, columnDetail } = isDark ? sceneColors.dark : sceneColors.light;

  return (
    <View style={[styles.column, { height, backgroundColor: column }]}>
      <View style={[styles.columnCapital, { backgroundColor: columnDetail }]} />
      <View style={[styles.columnGrooves, { borderColor: columnDetail }]} />
    </View>
  );
}

/** The mascot behind a desk, between two columns and under an arch. */
export function MascotScene({ mood, height, isAnimated }: MascotSceneProps) {
  const { colors, isDark } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const mascotSize = Math.floor(
    Math.min(height - DESK_HEIGHT - MIN_TOP_MARGIN, windowWidth * MAX_MASCOT_WINDOW_FRACTION),
  );
  const archWidth = mascotSize * ARCH_WIDTH_RATIO;
  const archStyle = {
    width: archWidth,
    height: mascotSize,
    borderTopLeftRadius: archWidth / 2,
    borderTopRightRadius: archWidth / 2,
    backgroundColor: isDark ? sceneColors.dark.arch : sceneColors.light.arch,
  };

  return (
    <View aria-hidden style={[styles.scene, { height, backgroundColor: colors.primaryTint }]}>
      <View style={[styles.arch, archStyle]} />
      <View style={styles.columnRow}>
        <Pillar height={mascotSize * COLUMN_HEIGHT_RATIO} />
        <Pillar height={mascotSize * COLUMN_HEIGHT_RATIO} />
      </View>
      <Mascot mood={mood} size={mascotSize} isAnimated={isAnimated} />
      <View style={styles.desk} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  arch: { position: 'absolute', bottom: DESK_HEIGHT },
  columnRow: {
    position: 'absolute',
    bottom: DESK_HEIGHT,
    left: '5%',
    right: '5%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  column: { width: 26, borderTopLeftRadius: 6, borderTopRightRadius: 6, overflow: 'hidden' },
  columnCapital: { height: 10 },
  columnGrooves: { flex: 1, marginHorizontal: 7, borderLeftWidth: 1.5, borderRightWidth: 1.5 },
  desk: {
    alignSelf: 'stretch',
    height: DESK_HEIGHT,
    borderTopWidth: 4,
    borderTopColor: artworkColors.deskHighlight,
    backgroundColor: artworkColors.desk,
  },
});
