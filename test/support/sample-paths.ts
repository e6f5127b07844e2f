import { createSampleRecords } from '../../dev/samples';

export const SAMPLE = { sample: 'designer', today: '2027-03-10' } as const;

export const sampleRecords = createSampleRecords(SAMPLE.sample, SAMPLE);

const findRecordId = (type) =>
  sampleRecords.find((record) => record.type === type)!.id;

/** The value of each dynamic segment, keyed by the segment before it. */
const ROUTE_PARAMS = {
  bills: findRecordId('bill'),
  goal: findRecordId('goal'),
  mileage: findRecordId('trip'),
  period: SAMPLE.today,
  quarter: '2027-1',
  transaction: findRecordId('transaction'),
};

/** The query strings that routes require. */
const ROUTE_QUERIES = { '/reserve/settle': '?year=2026' };

/** Returns a path at which `route` shows part of the sample. */
export function createPath(route: string) {
  const pathname = route.replace(
    /(\w+)\/\[\w+\]/,
    (_, parent) => `${parent}/${ROUTE_PARAMS[parent]}`,
  );
  return pathname + (ROUTE_QUERIES[route] ?? '');
}
