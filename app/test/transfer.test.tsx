import { PDFDocument } from "@cantoo/pdf-lib";
import { createPage, readOutline } from "@sheaf/test/support/pages";
import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { createBlobStore } from "../src/platform/phone/blob-store";
import { createPhone, launchApp, pressControl, SERVER_URL } from "./support/launch-app";
// The client imports these lazily. Transpiling them here keeps that time out of the tests' waits.
import "@sheaf/formats/exporter";
import "@sheaf/formats/importer";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("../src/features/export/print-fonts.native", () => ({ readFontRules: async () => "" }));

function writeFile(directory, name, content) {
  const file = new File(directory, name);
  file.write(content);
  return file.uri;
}

async function waitForCall(mock) {
  await waitFor(() => expect(mock).toHaveBeenCalled());
  return mock.mock.calls[0][0];
}

async function openExportSheet() {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  printToFileAsync.mockResolvedValue({
    uri: writeFile(Paths.cache, "print.pdf", await pdf.save()),
  });
  const { client } = await createPhone();
  await createPage(client, "Lisbon", { blocks: ["Trams"] });
  await launchApp();
  await pressControl("treeitem", /Lisbon/);
  await pressControl("button", "More actions");
  await pressControl("menuitem", "Export");
}

async function importChoice(buttonName) {
  const { client } = await createPhone({ blobStore: createBlobStore("test", SERVER_URL) });
  await launchApp();
  for (const name of ["Import notes", buttonName, "Import"]) await pressControl("button", name);
  await screen.findByText("Imported 1 note");
  return readOutline(client);
}

test("a Markdown export goes to the share sheet", async () => {
  await openExportSheet();
  await pressControl("button", /^Markdown/);
  expect(await new File(await waitForCall(shareAsync)).text()).toBe("# Lisbon\n\nTrams\n");
});

test("Print renders the page on the chosen paper", async () => {
  await openExportSheet();
  await pressControl("radio", "A4");
  await screen.findByRole("radio", { name: "A4", checked: true });
  await pressControl("button", "Print");
  await waitForCall(printAsync);
  expect(printToFileAsync.mock.calls).toMatchObject([
    [{ width: 595, html: expect.stringContaining("Trams") }],
  ]);
});

test("Email attaches the PDF to a new message", async () => {
  isAvailableAsync.mockResolvedValue(true);
  await openExportSheet();
  await pressControl("button", /^Email as attachment/);
  expect(await waitForCall(composeAsync)).toEqual({
    subject: "Lisbon",
    attachments: [expect.stringMatching(/Lisbon\.pdf$/)],
  });
});

test("without a mail account, Email opens the share sheet", async () => {
  isAvailableAsync.mockResolvedValue(false);
  await openExportSheet();
  await pressControl("button", /^Email as attachment/);
  expect(await waitForCall(shareAsync)).toMatch(/Lisbon\.pdf$/);
});

test("a chosen file is imported", async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: "Porto.md", uri: writeFile(Paths.cache, "copy", "Wine") }],
  });
  expect(await importChoice("Choose files")).toEqual(["Porto"]);
});

test("a chosen directory is imported", async () => {
  const directory = new Directory(Paths.cache, "Vault");
  directory.create();
  writeFile(directory, "Porto.md", "Wine");
  Directory.pickDirectoryAsync = async () => directory;
  expect(await importChoice("Choose a folder")).toEqual(["Vault", "  Porto"]);
});
