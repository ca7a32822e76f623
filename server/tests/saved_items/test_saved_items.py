from tests.support.factories import UserFactory


def save_text(client, text, **fields):
    return client.post("/saved-items", json={"kind": "translation", "text": text, **fields}).json


def get_texts(page):
    return [item["text"] for item in page["items"]]


def test_pages_list_items_newest_first(client):
    for text in "abc":
        save_text(client, text)

    first_page = client.get("/saved-items?limit=2").json
    last_page = client.get("/saved-items", query_string={"cursor": first_page["nextCursor"]}).json

    assert (get_texts(first_page), get_texts(last_page)) == (["c", "b"], ["a"])
    assert last_page["nextCursor"] is None


def test_invalid_cursor_is_refused(client):
    assert "cursor" in client.get("/saved-items?cursor=x").json["fieldErrors"]


def test_saving_a_reference_twice_keeps_one_item(client):
    save_text(client, "old", refId="1")
    save_text(client, "new", refId="1")

    assert get_texts(client.get("/saved-items").json) == ["new"]


def test_deleted_item_is_not_listed(client):
    item = save_text(client, "a")

    client.delete(f"/saved-items/{item['id']}")

    assert get_texts(client.get("/saved-items").json) == []


def test_another_user_sees_no_items(client, create_client):
    save_text(client, "a")

    assert get_texts(create_client(UserFactory()).get("/saved-items").json) == []


def test_another_user_cannot_delete_an_item(client, create_client):
    item = save_text(client, "a")

    create_client(UserFactory()).delete(f"/saved-items/{item['id']}")

    assert get_texts(client.get("/saved-items").json) == ["a"]
