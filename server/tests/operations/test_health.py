async def test_health_returns_204(client):
    response = await client.get("/health")

    assert response.status_code == 204


async def test_ready_returns_204_while_the_database_answers(client):
    response = await client.get("/ready")

    assert response.status_code == 204
