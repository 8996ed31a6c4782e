import { request } from 'node:http';

const READY_STATES = { unsent: 0, opened: 1, headersReceived: 2, loading: 3, done: 4 };

/**
 * The part of XMLHttpRequest that Firestore uses. Like React Native's, and unlike the npm
 * polyfills, it exposes `responseText` as it arrives, which a listener's stream needs.
 */
export class NodeXmlHttpRequest {
  readyState = READY_STATES.unsent;
  status = 0;
  responseText = '';
  responseHeaders = {};

  open(method, url) {
    // The emulator closes a socket after each response, so none is reused.
    this.request = request(url, { method, agent: false });
    this.setReadyState(READY_STATES.opened);
  }

  setRequestHeader(name, value) {
    this.request.setHeader(name, value);
  }

  send(body) {
    this.request.on('response', (response) => this.readResponse(response));
    this.request.on('error', () => this.reportFailure());
    this.request.end(body);
  }

  abort() {
    this.readyState = READY_STATES.done;
    this.request.destroy();
  }

  getResponseHeader(name) {
    return this.responseHeaders[name.toLowerCase()] ?? null;
  }

  getAllResponseHeaders() {
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
  }

  readResponse(response) {
    this.status = response.statusCode;
    this.responseHeaders = response.headers;
    response.setEncoding('utf8');
    response.on('data', (text) => {
      this.responseText += text;
      this.setReadyState(READY_STATES.loading);
    });
    response.on('end', () => this.setReadyState(READY_STATES.done));
    response.on('error', () => this.reportFailure());
    this.setReadyState(READY_STATES.headersReceived);
  }

  reportFailure() {
    this.status = 0;
    this.setReadyState(READY_STATES.done);
  }

  setReadyState(readyState) {
    if (this.readyState === READY_STATES.done) return;
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
}
