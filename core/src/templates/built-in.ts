import type { DocumentContent } from "../blocks";
import { createSection, createTableSection, createTextBlock } from "./block-builders";

export interface BuiltInTemplate extends DocumentContent {
  id: string;
  name: string;
  description: string;
}

export const BUILT_IN_TEMPLATES: readonly BuiltInTemplate[] = [
  {
    id: "daily-planner",
    name: "Daily planner",
    description: "Three priorities and a schedule",
    title: "Plan for {{date}}",
    page: { icon: "icon:sun", cover: null, style: "wheat" },
    blocks: [
      createTextBlock("callout", "**{{weekday}} is a good day if** ", { icon: "🎯" }),
      ...createSection("Top three", "checklist", "", "", ""),
      ...createSection("Schedule", "bullet", "**Morning:** ", "**Afternoon:** ", "**Evening:** "),
      ...createSection("Before you stop", "checklist", "Choose tomorrow’s first task"),
      ...createSection("Notes", "paragraph", ""),
    ],
  },
  {
    id: "journal",
    name: "Journal",
    description: "Five minutes, morning and night",
    title: "Journal, {{date}}",
    page: { icon: "icon:notebook-pen", cover: null, style: "clay" },
    blocks: [
      createTextBlock("quote", "Write it as you would tell a friend."),
      ...createSection("On my mind", "paragraph", ""),
      ...createSection("Grateful for", "numbered", "", "", ""),
      ...createSection("The best moment", "paragraph", ""),
      ...createSection("Tomorrow I will", "paragraph", ""),
    ],
  },
  {
    id: "meeting-notes",
    name: "Meeting notes",
    description: "Agenda, decisions and owners",
    title: "Meeting, {{date}}",
    page: { icon: "icon:users", cover: null, style: "linen" },
    blocks: [
      createTextBlock("paragraph", "**When:** {{weekday}}, {{date}}"),
      createTextBlock("paragraph", "**Who:** "),
      createTextBlock("callout", "**We are here to decide** ", { icon: "🎯" }),
      ...createSection("Agenda", "numbered", "Actions from last time", ""),
      ...createSection("Notes", "bullet", ""),
      ...createSection("Decisions", "bullet", ""),
      ...createSection("Actions", "checklist", ""),
    ],
  },
  {
    id: "project-brief",
    name: "Project brief",
    description: "Problem, scope and milestones",
    title: "Project brief",
    page: { icon: "icon:rocket", cover: "arcs", style: "heather" },
    blocks: [
      createTextBlock("callout", "**In one sentence:** "),
      createTextBlock("paragraph", "**Started:** {{date}}"),
      ...createSection("The problem", "bullet", "**Who has it:** ", "**Why now:** "),
      ...createSection(
        "Scope",
        "bullet",
        "**We will:** ",
        "**We won’t:** ",
        "**It has worked when:** ",
      ),
      ...createTableSection(
        "Milestones",
        ["Milestone", "Owner", "Date"],
        ["Kick-off", "", "{{date}}"],
        ["First draft"],
        ["Launch"],
      ),
      ...createSection("Risks and open questions", "bullet", ""),
      ...createSection("Next steps", "checklist", ""),
    ],
  },
  {
    id: "weekly-review",
    name: "Weekly review",
    description: "Close one week, plan the next",
    title: "Week {{week}} review",
    page: { icon: "icon:list-checks", cover: "hills", style: "moss" },
    blocks: [
      ...createSection(
        "Clear the desk",
        "checklist",
        "Empty the inboxes",
        "Reschedule what is overdue",
        "Look through next week’s calendar",
      ),
      ...createSection("What went well", "bullet", ""),
      ...createSection("What got in the way", "bullet", ""),
      ...createSection("Next week’s three", "numbered", "", "", ""),
    ],
  },
  {
    id: "trip-plan",
    name: "Trip plan",
    description: "Bookings, days and packing",
    title: "Trip plan",
    page: { icon: "icon:plane", cover: "lisbon", style: "tide" },
    blocks: [
      createTextBlock("paragraph", "**Where and when:** "),
      ...createSection(
        "Before we go",
        "checklist",
        "Book the journey",
        "Find a place to stay",
        "Check passports and insurance",
      ),
      ...createTableSection(
        "Day by day",
        ["Day", "Morning", "Afternoon", "Dinner"],
        ["1"],
        ["2"],
        ["3"],
      ),
      ...createTableSection("Bookings", ["What", "Reference", "Cost"], ["Journey"], ["Stay"]),
      ...createSection("Packing", "checklist", ""),
    ],
  },
  {
    id: "reading-notes",
    name: "Reading notes",
    description: "Keep what a book taught you",
    title: "Reading notes",
    page: { icon: "icon:book-open", cover: null, style: "wheat" },
    blocks: [
      createTextBlock("paragraph", "**Author:** "),
      createTextBlock("paragraph", "**Read in:** {{month}} {{year}}"),
      ...createSection("In three sentences", "numbered", "", "", ""),
      ...createSection("Lines to keep", "quote", ""),
      ...createSection("Where I disagree", "paragraph", ""),
      ...createSection("To try", "checklist", ""),
    ],
  },
  {
    id: "recipe",
    name: "Recipe",
    description: "Ingredients, method and notes",
    title: "Recipe",
    page: { icon: "icon:cooking-pot", cover: "tiles", style: "clay" },
    blocks: [
      ...createTableSection("At a glance", ["Serves", "Preparation", "Cooking"], []),
      ...createSection("Ingredients", "bullet", "", ""),
      ...createSection("Method", "numbered", "", ""),
      createTextBlock("callout", "**Next time:** "),
    ],
  },
  {
    id: "one-to-one",
    name: "One-to-one",
    description: "A catch-up that leads somewhere",
    title: "One-to-one, {{date}}",
    page: { icon: "icon:messages-square", cover: null, style: "tide" },
    blocks: [
      ...createSection("How are things?", "bullet", "**Going well:** ", "**Hard right now:** "),
      ...createSection("To talk about", "bullet", ""),
      ...createSection("Feedback, both ways", "bullet", "**More of:** ", "**Less of:** "),
      ...createSection("Until next time", "checklist", ""),
    ],
  },
];
