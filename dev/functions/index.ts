import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/createFunctions';

initializeApp();

module.exports = createFunctions();
