/** Where the functions run. Choose the region of the Firestore database. */
export const FUNCTIONS_REGION = 'europe-west1';
