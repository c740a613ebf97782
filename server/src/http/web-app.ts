import { extname } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

/** The web build puts a content hash in the name of every file in these directories. */
const HASHED_FILE_PATTERN = /^\/(_expo\/static|assets|static)\/.+\.\w+$/;

/** The app runs only its own scripts, and loads nothing from other origins. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // SQLite and the PDF engine are WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  // react-native-web and the editor write their styles at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join("; ");

/** Serves the built web app in `directory`, preferring a file's `.br` or `.gz` sibling. */
export function createWebAppRoutes(directory: string): Hono {
  const serveFile = serveStatic({ root: directory, precompressed: true });
  const serveIndex = serveStatic({ root: directory, path: "index.html", precompressed: true });

  return new Hono().get("*", (context, next) => {
    const { path } = context.req;
    const isImmutable = HASHED_FILE_PATTERN.test(path);
    context.header(
      "Cache-Control",
      isImmutable ? "public, max-age=31536000, immutable" : "no-cache",
    );
    context.header("Content-Security-Policy", CONTENT_SECURITY_POLICY);
    // A path without an extension is a screen. A missing file is never answered with HTML.
    const servePath = extname(path) === "" ? serveIndex : serveFile;
    return servePath(context, () => {
      context.header("Cache-Control", "no-store");
      return next();
    });
  });
}
