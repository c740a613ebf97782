import {
  formatPassages,
  parseRewrites,
  usesNumberedLines,
  type AiTask,
  type Answer,
} from "@sheaf/core/assistant";
import type { AssistantScope, AssistantSource } from "@sheaf/core/editor-messages";
import { createId } from "@sheaf/core/ids";
import { parseGeneratedMarkdown } from "@sheaf/formats/markdown";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import type { EditorHost } from "../editor/host/editor-host";
import { ENTITLEMENT_QUERY_KEY } from "../plans/use-entitlement";
import { useClient } from "../session/client-context";

interface GenerationRequest {
  id: string;
  task: AiTask;
  scope: AssistantScope;
  source: AssistantSource;
}

export interface Generation {
  request: GenerationRequest;
  status: "running" | "done" | "stopped" | "failed";
  text: string;
  error?: unknown;
}

interface GenerationControls {
  generation: Generation | null;
  /** What `generation.text` reads as so far. */
  answer: Answer | null;
  startGeneration(task: AiTask, scope: AssistantScope): Promise<void>;
  stopGeneration(): void;
  clearGeneration(): void;
}

function captureSource(editor: EditorHost, scope: AssistantScope): Promise<AssistantSource> {
  return new Promise((resolve) => {
    const unsubscribe = editor.subscribe((message) => {
      if (message.type !== "assistantSource") return;
      unsubscribe();
      resolve(message.source);
    });
    editor.runCommand({ name: "captureAssistantSource", scope });
  });
}

function parseAnswer({ request: { task, source }, status, text }: Generation): Answer {
  const rewrites =
    usesNumberedLines(task.action) &&
    parseRewrites(source.passages, task.action, { text, isComplete: status === "done" });
  return rewrites ? { rewrites } : { blocks: parseGeneratedMarkdown(text) };
}

/** Runs one request at a time. Starting another, or unmounting, stops it. */
export function useGeneration(editor: EditorHost): GenerationControls {
  const client = useClient();
  const queryClient = useQueryClient();
  const [generation, setGeneration] = useState<Generation | null>(null);
  const runningRequest = generation?.status === "running" ? generation.request : null;

  useEffect(() => {
    if (!runningRequest) return;
    const { id, task, source } = runningRequest;
    const updateGeneration = (changes: Partial<Generation>) =>
      setGeneration((current) =>
        current?.request.id === id && current.status === "running"
          ? { ...current, ...changes }
          : current,
      );
    const unsubscribe = client.subscribe((event) => {
      if (event.type === "answer" && event.requestId === id) updateGeneration({ text: event.text });
    });
    void client.assistant
      .generate(id, { ...task, text: formatPassages(source.passages, task.action) })
      .then(
        (text) => updateGeneration({ status: "done", text }),
        (error: unknown) => updateGeneration({ status: "failed", text: "", error }),
      )
      .then(() => queryClient.invalidateQueries({ queryKey: [ENTITLEMENT_QUERY_KEY] }));
    return () => {
      unsubscribe();
      void client.assistant.stop(id);
    };
  }, [client, queryClient, runningRequest]);

  return {
    generation,
    answer: useMemo(() => (generation?.text ? parseAnswer(generation) : null), [generation]),
    async startGeneration(task, scope) {
      const request = { id: createId(), task, scope, source: await captureSource(editor, scope) };
      setGeneration({ request, status: "running", text: "" });
    },
    stopGeneration: () => setGeneration((current) => current && { ...current, status: "stopped" }),
    clearGeneration: () => setGeneration(null),
  };
}
