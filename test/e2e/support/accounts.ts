import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createApi, createHttpClient } from '@/api/client';
import type {
  Api,
  LoginResponse,
  MedicationRequest,
  MedicationResponse,
  ProductSummary,
  ProfileEntryRequest,
  SignupRequest,
} from '@/api/generated';

import devAccounts from '../../../dev/accounts.json';
import { API_URL } from './base-config';

export const PASSWORD = 'correct horse battery';
export const anonymousApi = createApi(API_URL);

export interface Account extends LoginResponse {
  api: Api;
}

function createAccountClient(login: LoginResponse): Account {
  const httpClient = createHttpClient();
  httpClient.defaults.headers.common.Authorization = `Bearer ${login.accessToken}`;
  return { ...login, api: createApi(API_URL, httpClient) };
}

/** Signs up a user that no other test shares. A professional is pending. */
export async function signUpAccount(overrides: Partial<SignupRequest> = {}): Promise<Account> {
  const body: SignupRequest = {
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: PASSWORD,
    displayName: 'Layla Hassan',
    role: 'patient',
    locale: 'en',
    timeZone: 'Asia/Riyadh',
    licenceNo: `MD-${Math.floor(Math.random() * 1e8)}`,
    ...overrides,
  };
  return createAccountClient((await anonymousApi.signUp({ body })).data);
}

/** Logs in to an account of dev/accounts.json. Tests must not change its data. */
export async function logInDevAccount(email: string): Promise<Account> {
  const password = devAccounts.find((account) => account.email === email)?.password ?? '';
  return createAccountClient((await anonymousApi.logIn({ body: { email, password } })).data);
}

/** Opens `path` with `account` signed in, as after a sign-in on an earlier launch. */
export async function openApp(page: Page, account: Account, path = '/'): Promise<void> {
  const { user, accessToken, refreshToken } = account;
  await page.goto('/metadata.json');
  await page.evaluate(
    (session) => localStorage.setItem('dev.secure.tiryaq.v1.session', session),
    JSON.stringify({ user, tokens: { accessToken, refreshToken } }),
  );
  await page.goto(path);
}

export async function findProduct({ api }: Account, query: string): Promise<ProductSummary> {
  const [product] = (await api.listProducts({ query: { q: query, limit: 1 } })).data.items;
  if (!product) throw new Error(`No product matches query "${query}".`);
  return product;
}

export async function addProfileEntry(
  { api }: Account,
  entry: Omit<ProfileEntryRequest, 'updatedAt'>,
): Promise<void> {
  const body = { ...entry, updatedAt: new Date().toISOString() };
  await api.saveProfileEntry({ path: { id: randomUUID() }, body });
}

/** Adds the first product that `query` finds, or free text when `overrides` has `freeName`. */
export async function addMedication(
  account: Account,
  query: string,
  overrides: Partial<MedicationRequest> = {},
): Promise<MedicationResponse> {
  const body: MedicationRequest = {
    productId: overrides.freeName ? null : (await findProduct(account, query)).id,
    doseAmount: 1,
    doseUnit: 'tablet',
    frequency: 'daily',
    times: ['08:00'],
    startDate: new Date(Date.now() - 6 * 86_400_000).toISOString().slice(0, 10),
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
  return (await account.api.saveMedication({ path: { id: randomUUID() }, body })).data;
}
