import {
  applyMileageRate,
  deleteTrip,
  distanceInputSchema,
  formatDistance,
  formatMileageRate,
  getMileageRate,
  getYearToDate,
  saveTrip,
  tripInputSchema,
} from '@ebbwise/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import {
  DateField,
  FormScreen,
  NotFoundScreen,
  NumberField,
  RowGroup,
  TextField,
  useMoney,
  useSchemaForm,
} from '../../components';
import { useLedger, useToday } from '../../store';
import { useCommit, useNewId } from '../saving';
import { useYearParam } from '../tax-year';

export function NewTripScreen() {
  const id = useNewId();
  const date = getYearToDate(useYearParam(), useToday()).end;
  return (
    <TripForm defaultValues={{ id, date, distance: '', purpose: '' }} isNew />
  );
}

export function EditTripScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { trips } = useLedger();
  // Read once, so that the form stays up while it closes after a deletion.
  const [trip] = useState(() => trips.find((record) => record.id === id));
  if (!trip) return <NotFoundScreen />;

  const { date, purpose } = trip;
  const distance = formatDistance(trip.distance);
  return <TripForm defaultValues={{ id, date, distance, purpose }} />;
}

interface TripFormProps {
  defaultValues: z.input<typeof tripInputSchema>;
  isNew?: boolean;
}

function TripForm({ defaultValues, isNew }: TripFormProps) {
  const commit = useCommit();
  const money = useMoney();
  const today = useToday();
  const form = useSchemaForm(tripInputSchema, defaultValues);
  const { control } = form;

  const [distanceText, date] = useWatch({
    control,
    name: ['distance', 'date'],
  });
  const rate = getMileageRate(useLedger(), date);
  const distance = distanceInputSchema.safeParse(distanceText).data ?? 0;
  const deletion = {
    title: 'Delete this trip?',
    message: 'Its miles no longer count toward your deduction.',
    onConfirm: () =>
      commit(deleteTrip, defaultValues.id, { undoMessage: 'Trip deleted' }),
  };

  return (
    <FormScreen
      title={isNew ? 'Add trip' : 'Edit trip'}
      form={form}
      onSubmit={(input) => commit(saveTrip, input)}
      deletion={isNew ? undefined : deletion}
    >
      <NumberField
        control={control}
        name="distance"
        label="Miles"
        hint={`Worth ${money.format(applyMileageRate(distance, rate))} at ${formatMileageRate(rate)} a mile`}
        isLead
        autoFocus={isNew}
      />
      <RowGroup>
        <TextField
          control={control}
          name="purpose"
          label="Purpose"
          placeholder="Where and why"
        />
        <DateField
          control={control}
          name="date"
          label="Date"
          today={today}
          maxDate={today}
        />
      </RowGroup>
    </FormScreen>
  );
}
