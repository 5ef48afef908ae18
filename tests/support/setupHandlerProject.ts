// The Functions emulator does not serve this project, so no trigger runs unless a test calls it.
process.env.GCLOUD_PROJECT = 'demo-larkshift-handlers';
