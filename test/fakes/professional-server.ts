import omit from 'lodash/omit';

import type {
  Finding,
  PrescriptionItemRequest,
  PrescriptionResponse,
  ProductSummary,
  ScreeningResult,
  SharedPatient,
} from '@/api/generated';
import {
  buildPrescription,
  buildPrescriptionItem,
  buildSharedPatient,
} from '@test/builders/patients';
import { buildProduct } from '@test/builders/records';
import { buildAssessment, buildScreeningResult } from '@test/builders/screening';

import { createPage, FakeApi, FakeFailure, type FakeRequest } from './api';

/** One shared patient, one product and the professional's prescriptions, held in memory. */
export class FakeProfessionalServer {
  readonly api = new FakeApi();
  readonly product: ProductSummary = buildProduct();
  readonly prescriptions = new Map<string, PrescriptionResponse>();
  patient: SharedPatient = buildSharedPatient();
  isGranted = true;
  findings: Finding[] = [];

  constructor() {
    const { api } = this;
    api.setRoute('GET /vocabulary', () => createPage([]));
    api.setRoute('GET /products', () => createPage([this.product]));
    api.setRoute('GET /patients', () =>
      createPage(
        this.isGranted ? [omit(this.patient, 'entries', 'medications', 'assessments')] : [],
      ),
    );
    api.setRoute('GET /patients/:id', () => this.requirePatient());
    api.setRoute('POST /screen', () => this.screenProduct());
    api.setRoute('GET /prescriptions', () =>
      createPage(
        [...this.prescriptions.keys()].map((id) => omit(this.getPrescription(id), 'result')),
      ),
    );
    api.setRoute('GET /prescriptions/:id', ({ id }) => this.getPrescription(id));
    api.setRoute('PUT /prescriptions/:id', (request) => this.saveDraft(request));
    api.setRoute('DELETE /prescriptions/:id', ({ id }) => this.prescriptions.delete(id));
    api.setRoute('POST /prescriptions/:id/finalise', (request) => this.finaliseDraft(request));
  }

  storePrescription(overrides: Partial<PrescriptionResponse> = {}): PrescriptionResponse {
    const prescription = buildPrescription({
      patientId: this.patient.id,
      patientName: this.patient.displayName,
      items: [buildPrescriptionItem(this.product)],
      ...overrides,
    });
    this.prescriptions.set(prescription.id, prescription);
    return prescription;
  }

  screenProduct(): ScreeningResult {
    this.requirePatient();
    const { id: subjectId, tradeName: name } = this.product;
    const color = this.findings[0]?.color ?? 'green';
    return buildScreeningResult({
      color,
      hasPatient: true,
      findings: this.findings,
      assessments: [buildAssessment({ subjectId, color })],
      medicines: [{ subjectId, name, isSubject: true, isAssessed: true }],
    });
  }

  private requirePatient(): SharedPatient {
    if (!this.isGranted) throw new FakeFailure(403, 'accessEnded');
    return this.patient;
  }

  private getPrescription(id: string): PrescriptionResponse {
    const prescription = this.prescriptions.get(id);
    if (!prescription) throw new FakeFailure(404, 'notFound');
    if (this.isGranted) return prescription;
    return { ...prescription, hasAccessEnded: true, patientName: null, color: null, result: null };
  }

  private saveDraft({ id, body }: FakeRequest): PrescriptionResponse {
    this.requirePatient();
    if (this.prescriptions.get(id)?.status === 'final') {
      throw new FakeFailure(409, 'prescriptionFinal');
    }
    const items = (body.items as PrescriptionItemRequest[]).map((item) =>
      buildPrescriptionItem(this.product, item),
    );
    return this.storePrescription({ id, items });
  }

  private finaliseDraft({ id, body }: FakeRequest): PrescriptionResponse {
    const draft = this.getPrescription(id);
    if (body.updatedAt !== draft.updatedAt) throw new FakeFailure(409, 'conflict');
    const acknowledgedIds = body.acknowledgedFindingIds as string[];
    if (this.findings.some((item) => item.color === 'red' && !acknowledgedIds.includes(item.id))) {
      throw new FakeFailure(409, 'acknowledgementRequired');
    }
    const result = this.screenProduct();
    return this.storePrescription({ ...draft, status: 'final', color: result.color, result });
  }
}
