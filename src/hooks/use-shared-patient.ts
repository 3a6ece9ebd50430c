import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { getFailureCode } from '@/api/errors';
import type { PrescriptionResponse, SharedPatient } from '@/api/generated';
import { getExpiryCheckDelay, hasAccessExpired, hasLostAccess } from '@/models/patient-access';

import { queryKeys } from './query-keys';
import { useRefetchOnFocus } from './use-refetch-on-focus';
import { useSession } from './use-session';

/** The data is null once access has ended. */
export type SharedPatientQuery = UseQueryResult<SharedPatient | null>;

function getCachedPatient(
  client: QueryClient,
  patientId: string,
): SharedPatient | null | undefined {
  return client.getQueryData(queryKeys.sharedPatient(patientId));
}

/** Drops and refetches the other responses that were computed under the previous grant. */
function discardDerivedData(client: QueryClient, patientId: string, hasAccessEnded: boolean): void {
  void client.resetQueries({ queryKey: queryKeys.patientScreenings(patientId) });
  void client.resetQueries({ queryKey: queryKeys.sharedPatientLists });
  void client.resetQueries({ queryKey: queryKeys.prescriptionLists });
  // A reset would close an open draft, whose items are the prescriber's own.
  client.setQueriesData<PrescriptionResponse>(
    { queryKey: queryKeys.prescriptionDetails },
    (prescription) =>
      prescription?.patientId === patientId
        ? { ...prescription, patientName: null, color: null, result: null, hasAccessEnded }
        : undefined,
  );
  void client.invalidateQueries({ queryKey: queryKeys.prescriptionDetails });
}

/** Removes the patient's data from every query, and so from every mounted screen. */
export function endPatientAccess(client: QueryClient, patientId: string): void {
  if (getCachedPatient(client, patientId) === null) return;
  const queryKey = queryKeys.sharedPatient(patientId);
  // A response in flight may have been read before the revocation.
  void client.cancelQueries({ queryKey });
  client.setQueryData(queryKey, null);
  discardDerivedData(client, patientId, true);
}

/** Ends access when any query about `patientId` is refused, whichever screen owns it. */
function useRefusalListener(patientId: string | undefined): void {
  const client = useQueryClient();

  useEffect(() => {
    if (!patientId) return;
    return client.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      const isRefused = getFailureCode(event.action.error) === 'accessEnded';
      if (isRefused && event.query.queryKey.includes(patientId))
        endPatientAccess(client, patientId);
    });
  }, [client, patientId]);
}

/** Loads what the patient shares. It stays in memory only while a screen shows it. */
export function useSharedPatient(patientId: string | undefined): SharedPatientQuery {
  const { api } = useSession();
  const client = useQueryClient();
  const queryKey = queryKeys.sharedPatient(patientId ?? '');

  async function fetchPatient(id: string, signal: AbortSignal): Promise<SharedPatient | null> {
    const previous = getCachedPatient(client, id);
    const patient = await api.getPatient({ path: { id }, signal }).then(
      ({ data }) => data,
      (error: unknown) => {
        // Without an answer from the server, the device's clock decides.
        const hasExpired = previous && !signal.aborted && hasAccessExpired(previous, Date.now());
        if (hasExpired || getFailureCode(error) === 'accessEnded') return null;
        throw error;
      },
    );
    if (hasLostAccess(previous, patient)) discardDerivedData(client, id, patient === null);
    return patient;
  }

  useRefusalListener(patientId);
  useRefetchOnFocus(queryKey);

  return useQuery({
    queryKey,
    queryFn: patientId ? ({ signal }) => fetchPatient(patientId, signal) : skipToken,
    refetchInterval: ({ state }) => getExpiryCheckDelay(state.data ? [state.data] : [], Date.now()),
    gcTime: 0,
  });
}
