import * as z from 'zod/mini';

import { createTextSchema } from './common';

export const EMERGENCY_CARD_MAX_LENGTHS = {
  name: 60,
  conditions: 300,
  meds: 300,
  contactName: 60,
  contactPhone: 30,
  calmingMethods: 300,
  safePlace: 300,
  doNotDo: 300,
};

/** Every field is stored as typed; an unfilled one is the empty string. */
export const emergencyCardSchema = z.object({
  name: createTextSchema(EMERGENCY_CARD_MAX_LENGTHS.name),
  conditions: createTextSchema(EMERGENCY_CARD_MAX_LENGTHS.conditions),
  meds: createTextSchema(EMERGENCY_CARD_MAX_LENGTHS.meds),
  contactName: createTextSchema(EMERGENCY_CARD_MAX_LENGTHS.contactName),
  contactPhone: createTextSchema(EMERGENCY_CARD_MAX_LENGTHS.contactPhone),
  calmingMethods: createTextSchema(EMERGENCY_CARD_MAX_LENGTHS.calmingMethods),
  safePlace: createTextSchema(EMERGENCY_CARD_MAX_LENGTHS.safePlace),
  doNotDo: createTextSchema(EMERGENCY_CARD_MAX_LENGTHS.doNotDo),
});

export type EmergencyCard = z.infer<typeof emergencyCardSchema>;
export type EmergencyCardFieldName = keyof EmergencyCard;

export const EMPTY_EMERGENCY_CARD: EmergencyCard = {
  name: '',
  conditions: '',
  meds: '',
  contactName: '',
  contactPhone: '',
  calmingMethods: '',
  safePlace: '',
  doNotDo: '',
};
