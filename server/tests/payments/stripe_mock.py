"""The parts of Stripe's HTTP API that the adapter uses, as its reference documents them."""

from flask import Flask, request


def _create_error(status, error_type, code):
    return {"error": {"type": error_type, "code": code, "message": code}}, status


class StripeMock:
    def __init__(self):
        self.intents = {}
        self.refunds = []
        self.requests = []
        self.forced_status = None
        self._responses_by_key = {}
        self.app = Flask(__name__)
        self.app.before_request(self._intercept_request)
        self.app.after_request(self._store_response)
        self.app.post("/v1/payment_intents")(self._create_intent)
        self.app.get("/v1/payment_intents/<intent_id>")(self._retrieve_intent)
        self.app.post("/v1/payment_intents/<intent_id>/cancel")(self._cancel_intent)
        self.app.get("/v1/refunds")(self._list_refunds)
        self.app.post("/v1/refunds")(self._create_refund)

    def expire_idempotency_keys(self):
        self._responses_by_key.clear()

    def _intercept_request(self):
        self.requests.append({"headers": dict(request.headers), "form": request.form.to_dict()})
        if self.forced_status:
            body, status = _create_error(self.forced_status, "api_error", "forced")
            return body, status, {"Stripe-Should-Retry": "false"}
        return self._responses_by_key.get(request.headers.get("Idempotency-Key"))

    def _store_response(self, response):
        if key := request.headers.get("Idempotency-Key"):
            self._responses_by_key[key] = (response.json, response.status_code)
        return response

    def _create_intent(self):
        if int(request.form["amount"]) < 200:
            return _create_error(400, "invalid_request_error", "amount_too_small")
        intent_id = f"pi_{len(self.intents)}"
        self.intents[intent_id] = {
            "id": intent_id,
            "object": "payment_intent",
            "amount": int(request.form["amount"]),
            "status": "requires_payment_method",
            "client_secret": f"{intent_id}_secret_1",
            "last_payment_error": None,
            "payment_method": None,
        }
        return self.intents[intent_id]

    def _retrieve_intent(self, intent_id):
        intent = self.intents[intent_id]
        if intent["payment_method"] and "payment_method" not in request.args.values():
            return {**intent, "payment_method": intent["payment_method"]["id"]}
        return intent

    def _cancel_intent(self, intent_id):
        intent = self.intents[intent_id]
        if intent["status"] in ("succeeded", "canceled"):
            return _create_error(400, "invalid_request_error", "payment_intent_unexpected_state")
        intent["status"] = "canceled"
        return intent

    def _find_refunds(self, intent_id):
        return [refund for refund in self.refunds if refund["payment_intent"] == intent_id]

    def _list_refunds(self):
        refunds = self._find_refunds(request.args["payment_intent"])
        return {"object": "list", "url": "/v1/refunds", "has_more": False, "data": refunds}

    def _create_refund(self):
        intent_id, amount = request.form["payment_intent"], int(request.form["amount"])
        refunds = [r for r in self._find_refunds(intent_id) if r["status"] != "failed"]
        if amount + sum(refund["amount"] for refund in refunds) > self.intents[intent_id]["amount"]:
            return _create_error(400, "invalid_request_error", "amount_too_large")
        self.refunds.append(
            {
                "id": f"re_{len(self.refunds)}",
                "object": "refund",
                "amount": amount,
                "payment_intent": intent_id,
                "status": "pending",
                "metadata": {"reference": request.form["metadata[reference]"]},
            }
        )
        return self.refunds[-1]
