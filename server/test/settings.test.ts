import { expect, test } from "vitest";
import { parseSettings } from "../src";

const REQUIRED = {
  PUBLIC_URL: "https://notes.example.com/",
  SMTP_URL: "smtps://user:secret@mail.example.com",
  MAIL_FROM: "notes@example.com",
};

test("blank settings take their defaults", () => {
  expect(parseSettings({ ...REQUIRED, PORT: " ", DATABASE_URL: "" })).toMatchObject({
    publicUrl: "https://notes.example.com",
    host: "127.0.0.1",
    port: 3000,
    databaseUrl: undefined,
    trustedProxyCount: 0,
  });
});

test.each(Object.keys(REQUIRED))("a missing %s is named", (name) => {
  expect(() => parseSettings({})).toThrow(`${name} is not set`);
});

test.each([
  ["PORT", "http"],
  ["PORT", "70000"],
  ["PUBLIC_URL", "notes.example.com"],
  ["DATABASE_URL", "mysql://localhost"],
  ["LOG_LEVEL", "loud"],
  ["TRUSTED_PROXY_COUNT", "true"],
])("the invalid setting %s=%s is named", (name, value) => {
  expect(() => parseSettings({ ...REQUIRED, [name]: value })).toThrow(`${name} must`);
});

test("SIGN_UP takes any letter case and separator", () => {
  const settings = parseSettings({ ...REQUIRED, SIGN_UP: "@Example.com; Ada@home.org, invited" });
  expect(settings.signUpList).toEqual(["example.com", "ada@home.org", "invited"]);
});

test("a misspelt SIGN_UP is an error", () => {
  expect(() => parseSettings({ ...REQUIRED, SIGN_UP: "invite" })).toThrow("SIGN_UP must list");
});
