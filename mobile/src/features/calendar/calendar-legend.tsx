import type { DayStatus } from '@ebbwise/core';
import { StyleSheet, View } from 'react-native';

import { Legend, LegendItem, Swatch } from '../../components';
import { useSettings } from '../../store';
import { TONES, useColors } from '../../theme';
import { getStatusFill, STATUS_TONES, useStatusLabels } from './day-status';
import { BillMarker, PayMarker } from './markers';

function StatusItem({ status }: { status: DayStatus }) {
  const colors = useColors();
  const backgroundColor = colors[getStatusFill(status)];
  const borderColor = colors[TONES[STATUS_TONES[status]].foreground];
  return (
    <LegendItem label={useStatusLabels()[status]}>
      <Swatch style={{ backgroundColor, borderColor, borderWidth: 1 }} />
    </LegendItem>
  );
}

export function CalendarLegend() {
  const { tightThreshold } = useSettings();
  return (
    <View style={styles.legend}>
      <Legend>
        <LegendItem label="Pay">
          <PayMarker />
        </LegendItem>
        <LegendItem label="Bill">
          <BillMarker />
        </LegendItem>
        <StatusItem status="covered" />
        {tightThreshold > 0 && <StatusItem status="underThreshold" />}
        <StatusItem status="belowZero" />
        <StatusItem status="alert" />
      </Legend>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { padding: 8 },
});
