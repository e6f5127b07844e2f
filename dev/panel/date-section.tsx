import { addDays, toCalendarDate } from '@ebbwise/core';
import { Card, Chip, Section } from '@ebbwise/mobile/src/components';
import { typography, useColors } from '@ebbwise/mobile/src/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { devOptions, relaunchWithOptions } from '../browser/options';
import { browserServices } from '../browser/services';

export function DateSection() {
  const colors = useColors();
  const today = toCalendarDate(browserServices.clock.now());
  const [date, setDate] = useState(today);
  const { fontFamily, fontSize } = typography.bodyStrong;

  return (
    <Section title="Date">
      <Card>
        <input
          type="date"
          aria-label="Simulated date"
          value={date}
          onChange={(event) => setDate(event.target.value)}
          style={{
            fontFamily,
            fontSize,
            color: colors.text,
            colorScheme: 'light dark',
            background: 'none',
            border: 0,
          }}
        />
        <View style={styles.chips}>
          {date !== today && (
            <Chip
              label="Apply"
              isSelected
              onPress={() => relaunchWithOptions({ today: date })}
            />
          )}
          <Chip
            label="+1 day"
            onPress={() => relaunchWithOptions({ today: addDays(today, 1) })}
          />
          <Chip
            label="+1 week"
            onPress={() => relaunchWithOptions({ today: addDays(today, 7) })}
          />
          {devOptions.today !== null && (
            <Chip
              label="Real date"
              onPress={() => relaunchWithOptions({ today: '' })}
            />
          )}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginBottom: -6,
  },
});
