import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/createFunctions';
import { fakeReceiptVerifier } from '../../test/fakes/receiptVerifier';
import { LOCAL_MAIL_CONFIG } from '../mail/localMailSettings';

initializeApp();

module.exports = createFunctions({ mail: LOCAL_MAIL_CONFIG, receiptVerifier: fakeReceiptVerifier });
