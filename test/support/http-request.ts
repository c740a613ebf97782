import { request } from "node:http";

/** A transport's `request` on node:http, which costs a fraction of the CPU of Node's fetch. */
export function sendHttpRequest(serverUrl, { path, body, ...options }) {
  return new Promise((resolve, reject) => {
    request(serverUrl + path, options, (response) => {
      let text = "";
      response
        .setEncoding("utf8")
        .on("data", (chunk) => (text += chunk))
        .on("end", () => resolve({ status: response.statusCode, body: text }))
        .on("error", reject);
    })
      .on("error", reject)
      .end(body);
  });
}
