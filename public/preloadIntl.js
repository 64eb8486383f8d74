// A browser process loads its locale and time zone data once, for all of its threads. This worker spares the
// main thread that cost.

// The router sorts its routes with a collator.
'a'.localeCompare('·');
// The business date is in the company's time zone.
new Intl.DateTimeFormat('en-US', { timeZone: 'Europe/London' }).format();
close();
