// Metro makes the real one. Jest has no WebView to run it in.
module.exports = { html: '<!doctype html>' };
