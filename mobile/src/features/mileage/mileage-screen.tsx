import { getYear, summarizeVehicleYear } from '@ebbwise/core';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  HeadingRow,
  IconButton,
  Screen,
} from '../../components';
import { useToday } from '../../store';
import { spacing } from '../../theme';
import { useYearParam, useYearQuery } from '../tax-year';
import { DeductionCard } from './deduction-card';
import { MethodSection } from './method-section';
import { RateRow } from './rate-row';
import { RepeatTripRow } from './repeat-trip-row';
import { TripRow } from './trip-row';

export function MileageScreen() {
  const year = useYearParam();
  const isCurrentYear = year === getYear(useToday());
  const vehicleYear = useYearQuery(summarizeVehicleYear, year);
  const trips = useMemo(() => [...vehicleYear.trips].reverse(), [vehicleYear]);
  const hasTrips = trips.length > 0;
  const openNewTrip = () => router.push(`/mileage/new?year=${year}`);

  const header = (
    <View style={styles.header}>
      {hasTrips && <DeductionCard year={year} vehicleYear={vehicleYear} />}
      {isCurrentYear && <RepeatTripRow />}
      {/* A method that was chosen still applies after its trips are deleted. */}
      {(hasTrips || vehicleYear.isMethodChosen) && (
        <MethodSection year={year} vehicleYear={vehicleYear} />
      )}
      {hasTrips && (
        <>
          <RateRow year={year} vehicleYear={vehicleYear} />
          <HeadingRow title="Trips" />
        </>
      )}
    </View>
  );

  return (
    <Screen
      title="Mileage"
      isScrollable={false}
      actions={
        <IconButton
          label="Add trip"
          icon={Plus}
          variant="primary"
          onPress={openNewTrip}
        />
      }
    >
      <FlashList
        data={trips}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <TripRow
            trip={item}
            isFirst={index === 0}
            isLast={index === trips.length - 1}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={Car}
            tone="tax"
            title={`No trips in ${year}`}
            message="Miles you drive for work lower your taxable profit. Commuting to a regular workplace doesn’t count."
          >
            <Button label="Log a trip" onPress={openNewTrip} />
          </EmptyState>
        }
        // Anchoring would scroll the header away when a trip is added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        // The rate sheet renders inside this list, which would take its first tap.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.margin },
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
});
