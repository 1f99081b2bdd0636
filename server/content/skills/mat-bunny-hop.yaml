name: Bunny hop
japaneseName: うさぎ跳び
japaneseReading: うさぎとび
taskGroup: support-and-inversion-drills
position: 5
stage: elementary-1-2
explanation: >-
  A rabbit lands on its front paws first, and its back paws catch up. Crouch down, spring forward
  and reach for the mat with both hands. While your arms hold you, pull your knees in. Then give
  the mat a quick push, so your hands leave before your feet arrive in the same place. That push
  tips your chest back up, ready for another hop. Feet, hands, feet is also the rhythm of a vault,
  so you are practising one without the box.
keyPoints:
  - text: Spring off both feet and reach well forward.
    keyframe: spring 1
  - text: Catch your weight on two straight arms.
    keyframe: hands 1
  - text: Pull your knees in and push the mat away.
    keyframe: push 1
  - text: Land your feet together on your handprints.
    keyframe: feet 1
  - text: Lift your chest and look ahead.
    keyframe: chest up 1
feelCues: ['Feet, hands, feet', The mat is hot, Ears up at the end]
commonMistakes:
  - symptom: Your hands stay down and your feet stop behind them.
    correction: Lift your hips more and make your push short and sharp.
    remedialSkillId: mat-frog-foot-clap
safetyNote: >-
  Begin with small hops and flat palms. Reaching too far can bump your chin or jar your wrists.
requiresInstructor: false
quiz:
  - prompt: What is the order of one hop?
    options: ['Feet, hands, feet', 'Hands, knees, feet', 'Feet, feet, hands']
    correctIndex: 0
    reason: You spring, catch yourself on your arms and land again.
  - prompt: Where do your feet land?
    options: [Where they began, Where your hands were, Out to one side]
    correctIndex: 1
    reason: Your hands have pushed off, so that spot is free.
  - prompt: What brings your chest back up?
    options: [A nod, Bending your elbows, A hand push]
    correctIndex: 2
    reason: Pushing down on the mat sends your shoulders upwards.
