from tests.support.factories import UserFactory


def to_target(content):
    return {"targetType": "comment" if "postId" in content else "post", "targetId": content["id"]}


def send_report(client, content, reason="spam", **options):
    return client.post("/reports", json=to_target(content) | {"reason": reason}, **options)


def create_reporters(create_client, reporter_count=5):
    return [create_client(UserFactory()) for _ in range(reporter_count)]


def send_reports(clients, content, reason="spam"):
    for client in clients:
        assert send_report(client, content, reason).status_code == 201


def send_block(client, content):
    return client.post("/blocks", json=to_target(content))


def send_decision(client, decision, content, **fields):
    return client.post(f"/moderation/{decision}", json=to_target(content) | fields)


def send_suspension(client, content, duration="sevenDays"):
    return client.post("/moderation/suspensions", json=to_target(content) | {"duration": duration})


def list_items(client, path, **query):
    response = client.get(path, query_string=query)
    assert response.status_code == 200, response.json
    return response.json["items"]


def list_cases(client, **query):
    return list_items(client, "/moderation/cases", **query)


def list_outcomes(client):
    return [item["moderation"]["outcome"] for item in list_items(client, "/notifications")]


def get_post(client, post):
    return client.get(f"/posts/{post['id']}").json
