// Hermes lacks these, so a use in the app or in a library must fail under Jest too.
delete globalThis.crypto;
delete Array.prototype.toSorted;
delete Intl.supportedValuesOf;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Segmenter;
delete Intl.DisplayNames;
delete Intl.NumberFormat.prototype.formatToParts;
