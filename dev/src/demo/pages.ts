// The demo account's documents, as Markdown. A link names a page by its key.
import type { PageProps } from "@sheaf/core/blocks";
import { shiftDate, type CalendarDate } from "@sheaf/core/dates";
import type { WhiteboardElement } from "@sheaf/core/whiteboard";
import { LAUNCH_WHITEBOARD } from "./whiteboard";

export interface DemoPage extends PageProps {
  key: string;
  parentKey?: string;
  title: string;
  hoursSinceEdit: number;
  isFavourite?: boolean;
  markdown: string;
  /** Follows the Markdown. */
  whiteboard?: WhiteboardElement[];
}

/** In tree order. */
export function listDemoPages(today: CalendarDate): DemoPage[] {
  const formatDueDate = (dayCount: number) => `📅 ${shiftDate(today, dayCount)}`;
  return [
    {
      key: "trips",
      title: "Trips",
      icon: "icon:compass",
      cover: null,
      style: "clay",
      hoursSinceEdit: 200,
      markdown: `
One booked, one dreamed of.

[Lisbon in April](lisbon)

[Kyoto, someday](kyoto)`,
    },
    {
      key: "lisbon",
      parentKey: "trips",
      title: "Lisbon in April",
      icon: "icon:tram-front",
      cover: "lisbon",
      style: "tide",
      hoursSinceEdit: 0,
      markdown: `
Four slow days, **15 to 18 April**, with one rule: *never hurry uphill*. We’ll be staying in
a little flat above Alfama, ten minutes from everything in [Where to eat](food)

## Before we go

- [x] Book the flights 👤 Maya
- [ ] Pay the deposit on the flat 👤 Maya ${formatDueDate(0)}
- [ ] Reserve a table for fado night 👤 Rita ${formatDueDate(7)}

[Where to eat](food)

[A day in Sintra](sintra)

| Day | Plan | Lead | Each |
| --- | --- | --- | --: |
| 15 April | Sunset in Graça | Maya | €20 |
| 16 April | Tiles, then Belém | Rita | €35 |
| 17 April | Sintra by train | Rita | €70 |

> [!TIP]
> Tram 28 is empty before nine. Board at Martim Moniz for a window seat.`,
    },
    {
      key: "food",
      parentKey: "lisbon",
      title: "Where to eat",
      icon: "icon:utensils",
      cover: "tiles",
      style: "tide",
      hoursSinceEdit: 26,
      markdown: `
Tascas, bakeries and one splurge. Carry some cash.

### Alfama

- Grilled sardines, wherever the smoke is
- Ginjinha at the window
- The best bifana in Lisbon, says Rita, is eaten standing up`,
    },
    {
      key: "sintra",
      parentKey: "lisbon",
      title: "A day in Sintra",
      icon: "icon:castle",
      cover: "sintra",
      style: "clay",
      hoursSinceEdit: 140,
      markdown: `
The 8:41 from Rossio, then up.

1. Pena Palace, before the coaches
2. Walk down past the Moorish walls
3. Travesseiros in the old town

- [ ] Buy palace tickets 👤 Maya ${formatDueDate(24)}`,
    },
    {
      key: "kyoto",
      parentKey: "trips",
      title: "Kyoto, someday",
      icon: "icon:mountain",
      cover: "hills",
      style: "moss",
      hoursSinceEdit: 260,
      markdown: "Late November, for the maples. Two weeks, and no more than one temple a day.",
    },
    {
      key: "launch",
      title: "Launch notes",
      icon: "icon:rocket",
      cover: "arcs",
      style: "heather",
      hoursSinceEdit: 1,
      isFavourite: true,
      markdown: `
We ship in ==two weeks==. Small and steady.

## This week

- [x] Invite the beta list
- [ ] Send screenshots to Priya ${formatDueDate(-2)}
- [ ] Sign off the pricing page ${formatDueDate(0)}
- [ ] Rehearse the demo ${formatDueDate(3)}

## Rollout

~~~typescript
// Open the doors a little wider each day
export function getRolloutPercent(day: number) {
  return Math.min(100, 5 * 2 ** day);
}
~~~`,
      whiteboard: LAUNCH_WHITEBOARD,
    },
    {
      key: "reading",
      title: "Reading list",
      icon: "icon:book-open",
      cover: null,
      style: "wheat",
      hoursSinceEdit: 22,
      markdown: `
Winter is for long books.

- [x] Middlemarch
- [ ] Finish *The Book of Disquiet*

### Next

- The Summer Book
- Invisible Cities

> Twenty pages before the phone, every morning.`,
    },
    {
      key: "garden",
      title: "Balcony garden",
      icon: "icon:sprout",
      cover: "hills",
      style: "moss",
      hoursSinceEdit: 110,
      markdown: `
South-facing, windy, and room for six pots.

### To sow

- [x] Sweet peas
- [ ] Order tomato seeds`,
    },
    {
      key: "review",
      title: "Weekly review",
      icon: "icon:list-checks",
      cover: null,
      style: "linen",
      hoursSinceEdit: 90,
      isFavourite: true,
      markdown: `
Fewer meetings, more walks.

| Habit | Days |
| --- | --: |
| Write | 5 |
| Swim | 2 |
| Read | 6 |

### Next week

- [ ] Look back on the week 🔁 every week ${formatDueDate(2)}`,
    },
  ];
}
