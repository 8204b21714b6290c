from tests.support.community import upload_image

ITEM_BODY = {"category": "shoes", "name": "안전화", "affiliateUrl": "https://example.com/shoes"}


def send_item(client, **fields):
    body = ITEM_BODY | {"imageId": upload_image(client)["id"]} | fields
    return client.post("/essentials", json=body)


def create_item(client, **fields):
    response = send_item(client, **fields)
    assert response.status_code == 201, response.json
    return response.json
