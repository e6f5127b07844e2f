import {
  zCompanionKeyList,
  zDeviceList,
  zDeviceToken,
  zErrorBody,
  zInvoicePage,
  zIssuedCompanionKey,
  zPushReceipt,
  zRecordPage,
} from '@ebbwise/contracts';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { debounce } from 'es-toolkit/function';
import { z } from 'zod';

import { BackendError, type BackendErrorCode } from '../src/lib/sync';
import type { BackendClient } from '../src/sync-ports';

/**
 * Replaces the `timeout` option of axios. On Android that limits the whole
 * request, so a full page would never arrive over a slow connection.
 */
const IDLE_TIMEOUT_MS = 10_000;

const emptyBodySchema = z.literal('').transform(() => undefined);
const invoicePageSchema = zInvoicePage.extend({
  invoices: z.array(z.unknown()),
});

function getErrorCode(error: unknown): BackendErrorCode {
  const response = isAxiosError(error) ? error.response : undefined;
  const body = zErrorBody.safeParse(response?.data);
  if (body.success) return body.data.code;
  // A reverse proxy refuses with its own body.
  if (response?.status === 401) return 'unauthorized';
  return response?.status === 413 ? 'request_too_large' : 'unreachable';
}

export function createBackendClient(baseUrl: string): BackendClient {
  const http = axios.create({ baseURL: baseUrl });

  async function sendRequest<Body>(
    responseSchema: z.ZodType<Body>,
    { token, ...config }: AxiosRequestConfig & { token?: string },
  ): Promise<Body> {
    const controller = new AbortController();
    const restartTimeout = debounce(() => controller.abort(), IDLE_TIMEOUT_MS);
    try {
      restartTimeout();
      const response = await http.request({
        ...config,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: controller.signal,
        onUploadProgress: restartTimeout,
        onDownloadProgress: restartTimeout,
      });
      return responseSchema.parse(response.data);
    } catch (error) {
      throw new BackendError(getErrorCode(error));
    } finally {
      restartTimeout.cancel();
    }
  }

  return {
    createAccount: (data) =>
      sendRequest(zDeviceToken, { method: 'POST', url: '/accounts', data }),
    joinAccount: (data) =>
      sendRequest(zDeviceToken, { method: 'POST', url: '/devices', data }),
    eraseAccount: (token) =>
      sendRequest(emptyBodySchema, {
        method: 'DELETE',
        url: '/account',
        token,
      }),
    listDevices: (token) =>
      sendRequest(zDeviceList, { url: '/devices', token }),
    revokeDevice: (token, id) =>
      sendRequest(emptyBodySchema, {
        method: 'DELETE',
        url: `/devices/${id}`,
        token,
      }),
    pushRecords: (token, records, params) =>
      sendRequest(zPushReceipt, {
        method: 'POST',
        url: '/sync/push',
        token,
        params,
        data: { records },
      }),
    pullRecords: (token, params) =>
      sendRequest(zRecordPage, { url: '/sync/pull', token, params }),
    createCompanionKey: (token, data) =>
      sendRequest(zIssuedCompanionKey, {
        method: 'POST',
        url: '/companion-keys',
        token,
        data,
      }),
    listCompanionKeys: (token) =>
      sendRequest(zCompanionKeyList, { url: '/companion-keys', token }),
    revokeCompanionKey: (token, id) =>
      sendRequest(emptyBodySchema, {
        method: 'DELETE',
        url: `/companion-keys/${id}`,
        token,
      }),
    listInvoices: (token, since) =>
      sendRequest(invoicePageSchema, {
        url: '/invoices/paid',
        token,
        params: { since },
      }),
    deleteInvoices: (token, until) =>
      sendRequest(emptyBodySchema, {
        method: 'DELETE',
        url: '/invoices/paid',
        token,
        params: { until },
      }),
  };
}
