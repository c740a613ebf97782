import { serverUrlSchema } from "../src/features/sign-in/server-url-schema";

test.each([
  [" Notes.Example.com ", "https://notes.example.com"],
  ["https://notes.example.com/doc/1?block=2", "https://notes.example.com"],
  ["http://localhost:3000/", "http://localhost:3000"],
  ["http://[::1]:3000", "http://[::1]:3000"],
])("%j becomes %s", (input, expected) => {
  expect(serverUrlSchema.validateSync(input)).toBe(expected);
});

test.each(["", "my server", "ftp://example.com", "maya@example.com"])("%j is refused", (input) => {
  expect(() => serverUrlSchema.validateSync(input)).toThrow("Enter your server’s address");
});
