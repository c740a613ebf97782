export { DIALECTS, executeOnPostgres, POSTGRES_URL } from "@sheaf/test/support/postgres";
export {
  createStorage,
  createTemporaryDirectory,
  useSuiteStorage,
} from "@sheaf/test/support/storage";
