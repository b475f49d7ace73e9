import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';
import { defineMailParams } from './mail/defineMailParams';

initializeApp();

module.exports = createFunctions({ mail: defineMailParams() });
