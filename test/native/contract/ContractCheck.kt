import app.appliancetimer.shared.contract.Snapshot
import app.appliancetimer.shared.contract.SystemCommand
import app.appliancetimer.shared.contract.formatTimer
import app.appliancetimer.shared.contract.getLongOrNull
import app.appliancetimer.shared.contract.getObject
import app.appliancetimer.shared.contract.getObjects

// Runs the contract package against `fixture`, which printKotlinFixture.js generates.

private var assertionCount = 0

private fun assertEqual(
    actual: Any?,
    expected: Any?,
    name: String,
) {
    check(actual == expected) { "$name: expected $expected, received $actual" }
    assertionCount += 1
}

fun main() {
    val snapshot = Snapshot(fixture.getObject("snapshot"))
    val confirmationJson = fixture.getObject("commands").getObject("confirmation")
    val confirmation = SystemCommand(confirmationJson)

    for (expected in fixture.getObjects("expectations")) {
        val nowMs = checkNotNull(expected.getLongOrNull("nowMs"))
        assertEqual(snapshot.getOrderedSessions(nowMs).map { it.id }, expected["orderedIds"], "orderedIds")
        assertEqual(snapshot.getFeaturedSession(nowMs)?.id, expected["featuredId"], "featuredId")
        assertEqual(snapshot.getNextTransitionMs(nowMs), expected["nextTransitionMs"], "nextTransitionMs")
        val pendingIds = snapshot.sessions.filter { confirmation.isPendingConfirmation(it, nowMs) }.map { it.id }
        assertEqual(pendingIds, expected["pendingIds"], "pendingIds")
        for ((sessionId, expectedCaption) in expected.getObject("captions")) {
            val session = snapshot.sessions.first { it.id == sessionId }
            assertEqual(snapshot.labels.getCaption(session, nowMs) { "$it" }, expectedCaption, "caption of $sessionId")
        }
        for ((applianceId, expectedText) in expected.getObject("statusTexts")) {
            val appliance = snapshot.appliances.first { it.id == applianceId }
            assertEqual(snapshot.getStatusText(appliance, nowMs) { "$it min" }, expectedText, "status of $applianceId")
        }
    }

    for ((expectedText, totalSec) in fixture.getObject("timerTexts")) {
        assertEqual(formatTimer(totalSec as Long), expectedText, "formatTimer")
    }

    val created = SystemCommand.createConfirmation(confirmation.id, confirmation.targetId, confirmation.issuedAtMs)
    assertEqual(created.toMap(), confirmationJson, "created command")

    assertEqual(snapshot.findAppliances("WASHER1").map { it.id }, listOf("washer", "spare"), "equal appliance names")
    assertEqual(snapshot.findPrograms(listOf("cotton 40", "washer 1")).map { it.id }, listOf("cotton"), "spoken program")
    assertEqual(snapshot.findPrograms(listOf("cotton", "oven")).size, 0, "program on another appliance")

    val newerJson = fixture.getObject("snapshot") + ("version" to 2L)
    assertEqual(runCatching { Snapshot(newerJson) }.isFailure, true, "snapshot of version 2")

    println("Kotlin contract: $assertionCount assertions passed")
}
