/** Runs while the browser is still reading the app's script, which leaves this thread idle. */

// The first use of Intl loads its locale and time zone data, a tenth of the time to Home.
new Intl.DateTimeFormat().format();
new Intl.NumberFormat().format(0);
