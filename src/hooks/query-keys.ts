/** Every key of the query cache. A shorter key invalidates the longer ones that start with it. */
export const queryKeys = {
  account: ['account'],
  catalog: ['catalog'],
  productSearch: (query: string, field: string | undefined) => ['catalog', 'search', query, field],
  product: (productId: string) => ['catalog', 'product', productId],
  communications: ['communications'],
  grants: ['grants'],
  doseHistories: ['doseHistory'],
  doseHistory: (medicationId: string) => ['doseHistory', medicationId],
  screenings: ['screenings'],
  screening: (productIds: string[], patientId?: string) => ['screenings', patientId, productIds],
  sharedPatients: ['sharedPatients'],
  sharedPatientList: (query: string) => ['sharedPatients', 'list', query],
  sharedPatient: (patientId: string) => ['sharedPatients', 'detail', patientId],
  prescriptions: ['prescriptions'],
  prescriptionList: (patientId?: string) => ['prescriptions', 'list', patientId],
  prescription: (prescriptionId: string) => ['prescriptions', 'detail', prescriptionId],
} as const;
