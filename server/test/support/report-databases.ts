// A vitest global setup, so that the notice appears once a run.
export function setup() {
  if (!process.env.TEST_DATABASE_URL) {
    console.warn("TEST_DATABASE_URL is not set: the server's tests do not run on PostgreSQL.");
  }
  if (!process.env.TEST_POSTGRES_BIN) {
    console.warn("TEST_POSTGRES_BIN is not set: no test restarts PostgreSQL.");
  }
  if (!process.env.TEST_S3_URL) {
    console.warn("TEST_S3_URL is not set: the file store's tests do not run on S3.");
  }
}
