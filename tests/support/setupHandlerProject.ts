import { HANDLER_PROJECT_ID } from '../../dev/emulators/emulatorSettings';

process.env.GCLOUD_PROJECT = HANDLER_PROJECT_ID;
