export { DIALECTS, executeOnPostgres, POSTGRES_URL } from "@sheaf/test/support/postgres";
export { createStorage, createTemporaryDirectory } from "@sheaf/test/support/storage";
