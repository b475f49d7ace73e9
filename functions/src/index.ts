import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';
import { defineMailParams } from './mail/defineMailParams';
import { rejectingReceiptVerifier } from './subscription/receiptVerifier';

initializeApp();

module.exports = createFunctions({
  mail: defineMailParams(),
  receiptVerifier: rejectingReceiptVerifier,
});
