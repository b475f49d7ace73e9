import { getAdminEnvironment } from '../../dev/emulators';

Object.assign(process.env, getAdminEnvironment('test'));
