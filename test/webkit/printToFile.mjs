// Runs under gjs, not Node. Arguments: HTML path, PDF path, then paper width, height and margin in points.
import GLib from 'gi://GLib';
import Gtk from 'gi://Gtk?version=3.0';
import WebKit from 'gi://WebKit2?version=4.1';
import { exit, programArgs } from 'system';

const [htmlPath, pdfPath, ...dimensions] = programArgs;
const [width, height, margin] = dimensions.map(Number);

function exitWithError(error) {
  console.error(error.message);
  exit(1);
}

/** As on iOS, the paper and margins come from the print job and not from the `@page` rule. */
function createPageSetup() {
  const unit = Gtk.Unit.POINTS;
  const pageSetup = new Gtk.PageSetup();
  pageSetup.set_paper_size(Gtk.PaperSize.new_custom('paper', 'paper', width, height, unit));
  pageSetup.set_top_margin(margin, unit);
  pageSetup.set_right_margin(margin, unit);
  pageSetup.set_bottom_margin(margin, unit);
  pageSetup.set_left_margin(margin, unit);
  return pageSetup;
}

function printPage(webView) {
  const settings = new Gtk.PrintSettings();
  settings.set_printer('Print to File');
  settings.set(Gtk.PRINT_SETTINGS_OUTPUT_FILE_FORMAT, 'pdf');
  settings.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, GLib.filename_to_uri(pdfPath, null));
  const operation = WebKit.PrintOperation.new(webView);
  operation.set_print_settings(settings);
  operation.set_page_setup(createPageSetup());
  operation.connect('failed', (_operation, error) => exitWithError(error));
  operation.connect('finished', () => Gtk.main_quit());
  operation.print();
}

Gtk.init(null);
const webView = new WebKit.WebView();
webView.connect('load-failed', (_view, _event, _uri, error) => exitWithError(error));
webView.connect('web-process-terminated', () => exitWithError(new Error('The web process ended')));
webView.connect('load-changed', (_view, event) => {
  if (event === WebKit.LoadEvent.FINISHED) printPage(webView);
});
webView.load_uri(GLib.filename_to_uri(htmlPath, null));
Gtk.main();
